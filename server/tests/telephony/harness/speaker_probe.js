// Runs before the app. It observes the stream that the app gives to its audio element.
(() => {
  const property = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'srcObject');
  let speaker;

  Object.defineProperty(HTMLMediaElement.prototype, 'srcObject', {
    ...property,
    set(stream) {
      property.set.call(this, stream);
      speaker?.context.close();
      const context = new AudioContext({ sampleRate: 8000 });
      speaker = new AnalyserNode(context, { fftSize: 32768 });
      context.createMediaStreamSource(stream).connect(speaker);
    },
  });

  globalThis.readSpeakerSamples = (sampleCount) => {
    const samples = new Float32Array(32768);
    speaker?.getFloatTimeDomainData(samples);
    return samples.slice(-sampleCount).join(' ');
  };
})();
