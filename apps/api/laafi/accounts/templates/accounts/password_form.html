<form method="post">
  {% csrf_token %}
  {# Lets a password manager save the new password under the right account. #}
  <input type="email" autocomplete="username" value="{{ form.user.email }}" hidden />
  {% for field in form %}
  <div class="field">
    <label for="{{ field.id_for_label }}">{{ field.label }}</label>
    {{ field }}
    {% if forloop.first %}<p class="hint" id="{{ field.auto_id }}_helptext">{{ hint }}</p>{% endif %}
    <div role="alert">{{ field.errors }}</div>
  </div>
  {% endfor %}
  <label class="checkbox"><input type="checkbox" id="show-password" />{{ show_label }}</label>
  <button class="button">{{ submit_label }}</button>
</form>
<script>
  document.getElementById("show-password").addEventListener("change", (event) => {
    for (const input of document.querySelectorAll(".field input")) {
      input.type = event.target.checked ? "text" : "password";
    }
  });
</script>
