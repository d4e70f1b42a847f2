{% extends "document.html" %}
{% block title %}{{ "Your account is deleted" if was_deleted else "There is no account to delete" }}{% endblock %}
{% block content %}
{% if was_deleted %}
<p>Your records are gone, your tags no longer work and your phones are signed out. Your photos leave
  our storage within the hour.</p>
<p>Uninstall the app to remove the offline copy from your phone.</p>
{% else %}
<p>No Trotback account uses that email. If you signed up with a different one,
  <a href="/delete-account">try that address</a>.</p>
{% endif %}
{% endblock %}
