{% extends "base.html" %}
{% from "icons.html" import render_icon %}
{% from "message_form.html" import render_message_fields %}
{% block title %}{{ thread.pet_name }}{% endblock %}
{% block head %}
{{ render_inline_asset("form.css") }}
{{ render_inline_asset("conversation.css") }}
{% endblock %}

{% block main %}
<div class="content stack">
  <header class="conversation-header">
    {% if thread.photo_path %}
    <img class="disc" src="{{ thread.photo_path }}?w=160" alt="">
    {% else %}
    <span class="disc">{{ render_icon(thread.species) }}</span>
    {% endif %}
    <div><h1>{{ thread.pet_name }}</h1><small>Your private conversation with the owner</small></div>
  </header>
  <p class="notice success">
    {{ render_icon("shield-check") }}<span><b>Message sent.</b> The reply will appear here.</span>
  </p>
  {% if is_location_missing %}
  <p class="notice warning">
    {{ render_icon("map-pin") }}
    <span>We couldn’t get your location, so your message went without it. You can describe where you are.</span>
  </p>
  {% endif %}
  <div class="stack" id="messages" role="log" aria-label="Messages">
    {% for message in thread.messages %}
    <article class="message {{ message.sender_role }}" id="message-{{ message.id }}">
      <p>{{ message.body }}</p>
      <small>
        {{- "You" if message.sender_role == "finder" else message.sender_name }}
        {% if message.lat is not none %}· location shared{% endif %}
        · <time datetime="{{ message.sent_at.isoformat() }}">{{ message.sent_at.strftime("%d %b, %H:%M UTC") }}</time>
      </small>
    </article>
    {% endfor %}
  </div>
  <noscript><a href="/conversations/{{ thread.thread_token }}">Check for replies</a></noscript>
  <form class="card stack" id="message-form" method="post" action="/conversations/{{ thread.thread_token }}#message-form">
    {{ render_message_fields(form, "Send") }}
  </form>
</div>
{% endblock %}

{% block scripts %}
{{ render_inline_asset("message-form.js") }}
{{ render_inline_asset("conversation.js") }}
{% endblock %}
