{% extends "document.html" %}
{% from "icons.html" import render_icon %}
{% block title %}Check your email{% endblock %}
{% block content %}
<p>We sent a code to <strong>{{ email }}</strong>. It works for 10 minutes.</p>
<form class="card stack" method="post" action="/delete-account/confirm">
  <input type="hidden" name="email" value="{{ email }}">
  <label for="code">6-digit code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required
    {%- if error %} aria-invalid="true" aria-describedby="error"{% endif %}>
  {% if error %}<p class="field-error" id="error" role="alert">{{ error }}</p>{% endif %}
  <p class="notice warning">
    {{ render_icon("triangle-alert") }}
    Your records are removed and your QR tags stop working straight away. This can’t be undone.
  </p>
  <button class="button danger">Delete my account</button>
</form>
<p>No email? <a href="/delete-account">Ask for a new code</a></p>
{% endblock %}
