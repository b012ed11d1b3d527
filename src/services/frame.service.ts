/** Runs `task` once the coming frame is on the screen, unless the returned function is called. */
export function afterFrame(task: () => void): () => void {
  let isWanted = true;
  requestAnimationFrame(() => setTimeout(() => isWanted && task()));
  return () => void (isWanted = false);
}
