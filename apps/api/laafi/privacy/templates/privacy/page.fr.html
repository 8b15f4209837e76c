{% extends "base.html" %}
{% block language %}fr{% endblock %}
{% block header_link %}<a href="?lang=en" lang="en" hreflang="en">English</a>{% endblock %}
{% block content %}
{% block sections %}{% endblock %}
<h2>Nous écrire</h2>
<p>Pour toute question ou réclamation : <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></p>
{% endblock %}
