{% extends "document.html" %}
{% from "icons.html" import render_icon %}
{% block title %}One scan brings them home{% endblock %}
{% block head %}
{{ super() }}
<meta name="description" content="Found a pet with a Trotback tag? Type its code to message the owner. You need no account.">
{{ render_inline_asset("home.css") }}
{% endblock %}

{% block content %}
{% macro render_item(icon, text) %}
<li><span class="disc">{{ render_icon(icon) }}</span>{{ text }}</li>
{% endmacro %}
<p>Trotback is a free QR tag for your pet. Whoever finds them can message you at once, and never sees who you are.</p>
<div class="portraits">
  {% for species in ["cat", "dog", "bird"] %}
  <img src="/static/home/{{ species }}.webp" alt="" width="300" height="300">
  {% endfor %}
</div>

<form class="card stack" action="/find">
  <h2>Found a pet?</h2>
  <p class="secondary">Scan the tag with your phone’s camera, or type its code. You need no app or account.</p>
  <label class="field">Code on the tag or poster
    <input name="code" required placeholder="7K3MQ-9XW2B" value="{{ text }}" autocapitalize="characters"
      autocomplete="off" autocorrect="off" spellcheck="false" enterkeyhint="search"
      {%- if error %} autofocus aria-invalid="true" aria-describedby="code-error"{% endif %}>
  </label>
  {% if error %}
  <p class="field-error" id="code-error" role="alert">{{ error }}</p>
  {% endif %}
  <button class="button">Find this pet</button>
</form>

<section class="card stack">
  <h2>No tag?</h2>
  <ul class="icon-list">
    {{ render_item("shield-check", "Keep the pet somewhere safe and quiet, with water. Don’t chase one that runs.") }}
    {{ render_item("heart-pulse", "Ask a vet or shelter to scan for a microchip. It’s usually free.") }}
    {{ render_item("map-pin", "Knock on nearby doors and look for posters. Most lost pets are close to home.") }}
    {{ render_item("flag", "Tell the council’s animal warden or a local shelter. Owners call them first.") }}
  </ul>
</section>

<section class="card stack">
  <h2>The app for owners</h2>
  <ul class="icon-list">
    {{ render_item("qr-code", "Print a tag for every pet, and choose what finders see.") }}
    {{ render_item("message-circle", "Reply under your pet’s name. Your details stay private.") }}
    {{ render_item("triangle-alert", "If a pet goes missing, alert neighbours and print a poster.") }}
    {{ render_item("other", "Keep vet records and photos together, even offline.") }}
  </ul>
</section>
{% endblock %}
