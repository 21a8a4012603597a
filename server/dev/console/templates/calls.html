{% macro describe(phone) -%} {{ phone.user_name ~ "’s " ~ ("desk phone" if phone.kind == "desk" else
"mobile") if phone.user_name else format_number(phone.number) }} {%- endmacro %} {% if is_fake %}
<div id="phone-list" data-live>
  {% for phone in phones.values() %} {% set url = "/dev/calls/channels/" ~ phone.id %}
  <div class="item stack">
    <span>
      <strong>{{ describe(phone) }}</strong>
      <span class="chip">{{ phone.state }}</span>
      {% if not phone.is_caller %}
      <small>Caller ID {{ format_number(phone.caller_id_number) }} {{ phone.caller_id_name }}</small>
      {% endif %} {% for id in phone.audible_channel_ids if id in phones %}
      <small>Hears {{ describe(phones[id]) }}</small>
      {% endfor %} {% if phone.playback_url %}
      <small>Hears <a href="{{ phone.playback_url }}">{{ phone.playback_url.split("/")[-1] }}</a></small>
      {% endif %} {% if phone.received_dtmf %}
      <small>Received keys {{ phone.received_dtmf }}</small>
      {% endif %}
    </span>
    {% if phone.kind != "mobile" %}
    <form action="{{ url }}/hang-up" class="row">
      {% if phone.state == "ringing" and not phone.is_caller %}
      <button class="success" formaction="{{ url }}/answer">Answer</button>
      <button class="danger" name="cause" value="declined">Decline</button>
      {% else %} {% if phone.kind == "desk" %}
      <button class="neutral" formaction="{{ url }}/hold" name="isHeld" value="true">Hold</button>
      <button class="neutral" formaction="{{ url }}/hold" name="isHeld" value="false">Resume</button>
      {% endif %}
      <button class="danger">Hang up</button>
      {% endif %}
    </form>
    {% if phone.state == "answered" %}
    <form action="{{ url }}/keys" class="row">
      <label class="grow">Keys <input name="digits" pattern="[0-9*#]+" required /></label>
      <button class="neutral">Press</button>
    </form>
    {% endif %} {% endif %}
  </div>
  {% else %}
  <p class="muted">No calls. Dial from the app, or place one below.</p>
  {% endfor %}
</div>
<form action="/dev/calls/inbound" class="stack">
  <label>Outside caller <input name="from" type="tel" value="(415) 555-0142" /></label>
  <label>
    Business number
    <select name="to">
      {% for number in numbers %}
      <option value="{{ number.e164 }}" {{ "selected" if number.e164 == default_number }}>
        {{ number.label }} · {{ owner_names.get(number.destination_id) or format_number(number.e164) }}
      </option>
      {% endfor %}
    </select>
  </label>
  <button>Call in</button>
</form>
<form action="/dev/calls/desk" class="row">
  <label class="grow">
    Desk phone
    <select name="extension">
      {% for device in desk_phones %}
      <option value="{{ device.user.extension }}">{{ device.user.display_name }}</option>
      {% endfor %}
    </select>
  </label>
  <label class="grow">Number <input name="to" type="tel" required /></label>
  <button class="neutral">Dial</button>
</form>
{% else %}
<p class="muted">Calls run on Asterisk, so use a SIP phone as the other side.</p>
{% endif %}
