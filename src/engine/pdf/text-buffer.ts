/** Gathers PDF syntax as bytes. Joining strings would leave much more for the garbage collector. */
export class TextBuffer {
  length = 0;
  private buffer = new Uint8Array(1 << 12);

  /** Each character stands for one byte. */
  add(text: string): void {
    const start = this.length;
    this.length += text.length;
    if (this.length > this.buffer.length) this.grow();
    const { buffer } = this;
    for (let index = 0; index < text.length; index++) buffer[start + index] = text.charCodeAt(index);
  }

  /** A view, which holds until the next `add`. */
  bytes(start = 0, end = this.length): Uint8Array {
    return this.buffer.subarray(start, end);
  }

  private grow(): void {
    const larger = new Uint8Array(2 * this.length);
    larger.set(this.buffer);
    this.buffer = larger;
  }
}
