// A file of its own, because the content security policy allows no worklet from a blob.

const BUFFER_S = 0.1;

class MicrophoneBuffers extends AudioWorkletProcessor {
  buffer = new Float32Array(Math.round(sampleRate * BUFFER_S));
  filled = 0;
  wasConnected = false;

  process([[input]]) {
    // False lets the browser collect this processor once its press is over.
    if (!input) return !this.wasConnected;
    this.wasConnected = true;
    for (const sample of input) {
      this.buffer[this.filled++] = sample;
      if (this.filled === this.buffer.length) {
        this.port.postMessage(this.buffer);
        this.filled = 0;
      }
    }
    return true;
  }
}

registerProcessor('microphone-buffers', MicrophoneBuffers);
