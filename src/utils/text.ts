/** Counts code points, so that an emoji is one character as its writer expects. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxCharacters: number): string {
  return [...text].slice(0, maxCharacters).join('');
}
