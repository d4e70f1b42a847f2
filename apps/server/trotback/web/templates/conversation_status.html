{% from "icons.html" import render_icon %}
{% set last_message = thread.messages | last %}
{% if thread.is_closed %}
<p class="notice warning">
  {{ render_icon("flag") }}
  <span><b>This conversation is closed.</b> If you have {{ thread.pet_name }}, a vet or shelter can check for a microchip.</span>
</p>
{% if "finder" in thread.reported_by %}
<form class="stack" method="post" action="/conversations/{{ thread.thread_token }}/undo-report">
  <button class="button tonal">Undo report</button>
</form>
{% endif %}
{% elif last_message.sender_role == "finder" and not last_message.is_quarantined %}
<p class="notice success">
  {{ render_icon("shield-check") }}<span><b>Message sent.</b> The reply will appear here.</span>
</p>
{% endif %}
