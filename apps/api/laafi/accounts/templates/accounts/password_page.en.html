{% extends "base.html" %}
{% block language %}en{% endblock %}
{% block title %}Password{% endblock %}
{% block content %}
{% if step == "form" %}
<h1>Choose your password</h1>
<p class="muted">{{ form.user.email }}</p>
{% include "accounts/password_form.html" with hint="At least 10 characters, not only digits." show_label="Show password" submit_label="Save" %}
{% elif step == "done" %}
<h1>Password saved</h1>
<p class="muted">To sign in, open the app, then Settings and “Bank area”.</p>
<a class="button" href="laafi-gab://sign-in">Open the app</a>
{% else %}
<h1>This link is no longer valid</h1>
<p class="muted">
  It has expired or was already used. To get another, tap “Forgot password?” on the app’s sign-in
  screen.
</p>
<a class="button" href="laafi-gab://forgot-password">Request a new link</a>
{% endif %}
{% endblock %}
