<div id="sms-list" data-live>
  {% for sms in submissions %}
  <div class="item row">
    {% if sms.image %}
    <img src="data:image/jpeg;base64,{{ sms.image }}" alt="Sent photo" />
    {% endif %}
    <span class="grow">
      <strong>{{ sms.text or "Photo" }}</strong>
      <small>From {{ sms.from_number }} to {{ sms.to_number }}</small>
    </span>
    <form action="/dev/sms/{{ sms.id }}/receipt" class="row">
      <button class="success" name="status" value="delivered">Deliver</button>
      <button class="danger" name="status" value="failed">Fail</button>
    </form>
  </div>
  {% else %}
  <p class="muted">No texts yet. Send one from the app, or text a business number below.</p>
  {% endfor %}
</div>
<form action="/dev/sms/inbound" class="stack">
  <label>Outside number <input name="from" type="tel" value="(415) 555-0142" required /></label>
  <label>
    Business number
    <select name="to">
      {% for number in numbers %}
      <option value="{{ number.e164 }}">{{ number.label }} · {{ number.e164 }}</option>
      {% endfor %}
    </select>
  </label>
  <label>Text <input name="text" placeholder="A message, STOP or START" /></label>
  <div class="row">
    <button>Send text</button>
    <button class="neutral" name="withPhoto" value="true">Send with photo</button>
  </div>
</form>
