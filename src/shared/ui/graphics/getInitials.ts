/** The first characters of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.normalize().trim().split(/\s+/);
  // Destructuring a string reads a whole code point, where charAt would split a surrogate pair.
  return [firstWord, ...otherWords.slice(-1)]
    .map(([firstCharacter = '']) => firstCharacter.toUpperCase())
    .join('');
}
