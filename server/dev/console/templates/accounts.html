<p>
  Domain <strong>{{ accounts[0].domain }}</strong><br />
  Password <strong>{{ accounts[0].password }}</strong>
</p>
<div>
  {% for account in accounts %}
  <form action="/dev/invitations" class="item row">
    <span class="grow">
      <strong>{{ account.user_id }}</strong>
      {% if account.mfa_enabled %}<span class="chip">MFA</span>{% endif %}
      <small>Ext. {{ account.extension }} · {{ account.role }}</small>
    </span>
    <input type="hidden" name="domain" value="{{ account.domain }}" />
    <input type="hidden" name="userId" value="{{ account.user_id }}" />
    <button class="neutral">Send invitation</button>
  </form>
  {% endfor %}
</div>
