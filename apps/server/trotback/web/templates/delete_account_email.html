{% extends "document.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p>This removes your pets, photos, vet records, lost reports and messages, and your QR tags stop
  working. To keep a copy, first choose “Export my data” under Account in the app.</p>
<form class="card stack" method="post" action="/delete-account">
  <label for="email">Email</label>
  <input id="email" name="email" type="email" autocomplete="email" required value="{{ email }}"
    {%- if error %} aria-invalid="true" aria-describedby="error"{% endif %}>
  {% if error %}<p class="field-error" id="error" role="alert">{{ error }}</p>{% endif %}
  <p class="secondary">We’ll email you a code to check that it’s you. Nothing is deleted yet.</p>
  <button class="button">Send code</button>
</form>
{% endblock %}
