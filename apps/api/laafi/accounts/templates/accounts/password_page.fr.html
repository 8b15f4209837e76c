{% extends "base.html" %}
{% block language %}fr{% endblock %}
{% block title %}Mot de passe{% endblock %}
{% block content %}
{% if step == "form" %}
<h1>Choisissez votre mot de passe</h1>
<p class="muted">{{ form.user.email }}</p>
{% include "accounts/password_form.html" with hint="Au moins 10 caractères, pas seulement des chiffres." show_label="Afficher le mot de passe" submit_label="Enregistrer" %}
{% elif step == "done" %}
<h1>Mot de passe enregistré</h1>
<p class="muted">Pour vous connecter, ouvrez l’application, puis Réglages et « Espace banque ».</p>
<a class="button" href="laafi-gab://sign-in">Ouvrir l’application</a>
{% else %}
<h1>Ce lien n’est plus valable</h1>
<p class="muted">
  Il a expiré ou a déjà servi. Pour en recevoir un autre, touchez « Mot de passe oublié ? » sur
  l’écran de connexion de l’application.
</p>
<a class="button" href="laafi-gab://forgot-password">Demander un nouveau lien</a>
{% endif %}
{% endblock %}
