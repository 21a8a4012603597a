<div id="recorded-phone-list" data-live>
  {% for phone in recorded_phones %}
  <form action="/dev/calls/channels/{{ phone.id }}/speak" class="item row">
    <span class="grow">
      <strong>{{ phone.user_name or phone.number }}</strong>
      <span class="chip">recording</span>
    </span>
    <button class="success" name="sample" value="order">Speak and hang up</button>
  </form>
  {% endfor %}
</div>
<form action="/dev/voicemail" class="stack">
  <label>Caller <input name="from" type="tel" value="(415) 555-0157" /></label>
  <label>
    Mailbox
    <select name="extension">
      {% for person in people %}
      <option value="{{ person.extension }}">{{ person.name }}</option>
      {% endfor %}
    </select>
  </label>
  <label>
    Message
    <select name="sample">
      {% for name, message in messages.items() %}
      <option value="{{ name }}">{{ message.text | truncate(48) }}</option>
      {% endfor %}
    </select>
  </label>
  <div class="row">
    <button>Leave a voicemail</button>
    <button class="neutral" name="hasTranscript" value="false">Without a transcript</button>
  </div>
</form>
