/** The first word, unless that is a title, an initial or a symbol, such as "Dr.", "J." or an emoji. */
export function getGreetingName(fullName: string): string {
  const [firstWord = ''] = fullName.split(/\s/);
  const isTitleOrInitial = /[.,]$|^(dr|miss|mrs?|ms|mme)$/i.test(firstWord);
  const hasLetter = /\p{L}/u.test(firstWord);
  return hasLetter && !isTitleOrInitial ? firstWord : fullName;
}

/** The first characters of the first and last word of `name`, in upper case. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.normalize().trim().split(/\s+/);
  // Destructuring a string reads a whole code point, where charAt would split a surrogate pair.
  return [firstWord, ...otherWords.slice(-1)]
    .map(([firstCharacter = '']) => firstCharacter.toUpperCase())
    .join('');
}
