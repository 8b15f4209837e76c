{% extends "base.html" %}
{% block language %}en{% endblock %}
{% block header_link %}<a href="?lang=fr" lang="fr" hreflang="fr">Français</a>{% endblock %}
{% block content %}
{% block sections %}{% endblock %}
<h2>Contact</h2>
<p>For any question or complaint: <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>
{% endblock %}
