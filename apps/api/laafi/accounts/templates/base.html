<!doctype html>
<html lang="{% block language %}{% endblock %}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>{% block title %}{% endblock %} · Laafi GAB</title>
    <style>{% include "base.css" %}</style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 40 40" width="40" height="40" aria-hidden="true">
        <rect width="40" height="40" rx="12" fill="#7c35e8" />
        <path d="M20 30s-8-6.5-8-12a8 8 0 0 1 16 0c0 5.5-8 12-8 12Zm-3-12 2 2 4-4" fill="none"
          stroke="#fff" stroke-width="2" stroke-linecap="round" stroke-linejoin="round" />
      </svg>
      <strong>Laafi GAB</strong>
      {% block header_link %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
