{% extends "base.html" %}
{% from "icons.html" import render_icon %}
{% block title %}{{ message }}{% endblock %}
{% block main %}
<div class="empty-state">
  <span class="disc">{{ render_icon("other") }}</span>
  <h1>{{ message }}</h1>
</div>
{% include "unsent_message.html" %}
{% endblock %}
