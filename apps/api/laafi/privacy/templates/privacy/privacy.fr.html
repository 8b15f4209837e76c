{% extends "privacy/page.fr.html" %}
{% block title %}Politique de confidentialité{% endblock %}
{% block sections %}
<h1>Politique de confidentialité</h1>
<p class="muted">
  Laafi GAB s’utilise sans compte, sans nom et sans numéro de téléphone. L’application ne contient ni
  publicité ni mesure d’audience, et nous ne vendons aucune donnée.
</p>

<h2>Ce qui reste sur votre téléphone</h2>
<p>
  Votre position, si vous l’autorisez, sert à vous situer sur la carte et à calculer les distances.
  Elle ne nous est pas envoyée, sauf si vous la choisissez comme emplacement d’un GAB que vous
  proposez. Vos favoris, vos filtres, vos réglages et la dernière carte reçue restent aussi sur le
  téléphone.
</p>

<h2>Ce que nous conservons</h2>
<ul>
  <li>
    <strong>Un identifiant tiré au hasard</strong> par l’application. Il sert à espacer les
    signalements, à reconnaître vos commentaires et à bloquer les abus. Il n’est montré ni aux
    usagers, ni aux banques, ni aux modérateurs.
  </li>
  <li><strong>Vos signalements</strong> : le GAB, l’heure, l’état, le motif et le commentaire.</li>
  <li><strong>Vos propositions de GAB</strong> : l’emplacement, la banque et la note.</li>
  <li><strong>Les abus que vous signalez</strong> et les auteurs que vous masquez.</li>
  <li>
    <strong>Une empreinte de votre adresse IP</strong>, pour limiter les envois en rafale. Elle est
    effacée sous deux jours.
  </li>
</ul>

<h2>Qui voit quoi</h2>
<ul>
  <li>Tout le monde peut lire un commentaire pendant {{ expiry_hours }} h, sans son auteur.</li>
  <li>
    La banque du GAB consulte ses signalements et leurs commentaires, peut les exporter et les
    recevoir par e-mail.
  </li>
  <li>
    Les modérateurs voient les signalements, les propositions, et le nombre de signalements envoyés
    en 24 h par un même téléphone.
  </li>
  <li>
    Le fond de carte vient de Google sur Android et d’Apple sur iPhone. Ils reçoivent votre adresse
    IP, la zone affichée et des données techniques, selon leur propre politique.
  </li>
</ul>

<h2>Combien de temps</h2>
<p>
  Après {{ retention_days }} jours, votre identifiant est retiré de vos envois, qui restent comme
  historique anonyme, et vos masquages prennent fin. L’identifiant d’un téléphone bloqué est conservé
  tant que dure le blocage. Une donnée effacée peut subsister dans nos sauvegardes jusqu’à leur
  remplacement.
</p>

<h2>Vos droits</h2>
<p>
  Supprimez un commentaire avec son bouton « … », ou tous dans Réglages, « Effacer mes
  commentaires ». Cela ne lève ni le délai entre deux signalements ni un blocage, et ne rappelle pas
  les e-mails et fichiers déjà reçus par une banque. Pour toute demande d’accès, de rectification,
  d’effacement ou d’opposition, écrivez-nous en indiquant le GAB et l’heure de votre envoi.
</p>

<h2>Personnel des banques et administrateurs</h2>
<p>
  Nous conservons votre adresse e-mail, l’empreinte de votre mot de passe, votre rôle, votre banque,
  vos préférences, vos sessions et les réparations que vous déclarez. Vos collègues et les
  administrateurs voient qui a déclaré une réparation. Les photos de GAB sont publiées sans leurs
  métadonnées.
</p>
{% endblock %}
