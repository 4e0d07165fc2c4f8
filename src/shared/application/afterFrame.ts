/** Lets the answer to a tap be drawn before work that can wait. */
export function afterFrame(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}
