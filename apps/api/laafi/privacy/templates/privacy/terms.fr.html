{% extends "privacy/page.fr.html" %}
{% block title %}Conditions d’utilisation{% endblock %}
{% block sections %}
<h1>Conditions d’utilisation</h1>
<p class="muted">
  Laafi GAB montre l’état des distributeurs de billets (GAB) de Ouagadougou. Le service est gratuit
  et sans inscription. Envoyer un signalement, un commentaire ou une proposition vaut acceptation de
  ces conditions.
</p>

<h2>Ce que vaut un état</h2>
<p>
  Les états sont calculés à partir des signalements des usagers et des réparations déclarées par les
  banques. Ils sont indicatifs : un GAB affiché en service peut être vide ou en panne. Laafi GAB
  n’est pas une banque. Pour une carte avalée ou un débit erroné, contactez la vôtre.
</p>

<h2>Vos envois</h2>
<p>Signalez seulement ce que vous avez constaté. Nous ne tolérons pas :</p>
<ul>
  <li>les faux signalements et les envois automatisés ;</li>
  <li>les insultes, les menaces, le harcèlement, les propos haineux, sexuels ou illégaux ;</li>
  <li>la publicité et les arnaques ;</li>
  <li>les données personnelles : nom, téléphone, numéro de carte, code secret.</li>
</ul>
<p>
  Vous restez responsable de vos commentaires. Vous nous autorisez à les afficher dans l’application
  et à les transmettre à la banque concernée, comme l’explique la
  <a href="/privacy?lang=fr">politique de confidentialité</a>.
</p>

<h2>Modération</h2>
<p>
  Le bouton « … » d’un commentaire permet de signaler un abus, de masquer son auteur, ou de le
  supprimer s’il est de vous. Un commentaire signalé depuis {{ flag_threshold }} téléphones, ou qui
  contient un terme bloqué, n’est plus montré aux autres jusqu’à son examen.
</p>
<p>
  Nous pouvons masquer un commentaire, bloquer les envois d’un téléphone et annuler ses
  signalements. Un téléphone bloqué peut toujours consulter la carte. Pour contester une décision,
  écrivez-nous en indiquant le GAB et l’heure de votre envoi.
</p>

<h2>Comptes du personnel</h2>
<p>
  Un compte d’opérateur est personnel. Son titulaire ne déclare réparé qu’un GAB réellement remis en
  service, et n’utilise les signalements que pour entretenir les GAB de sa banque.
</p>

<h2>Disponibilité et sources</h2>
<p>
  Le service peut être interrompu, et ses règles comme ces conditions peuvent changer. Des positions
  proviennent d’<a href="https://www.openstreetmap.org/copyright">OpenStreetMap</a> (© ses
  contributeurs, ODbL 1.0), et des noms de quartiers de GeoNames (CC BY 4.0).
</p>
{% endblock %}
