/** The first word, unless that is a title or an initial, such as "Dr." or "J.". */
export function getGreetingName(fullName: string): string {
  const [firstWord = ''] = fullName.split(/\s/);
  return /[.,]$|^(dr|miss|mrs?|ms|mme)$/i.test(firstWord) ? fullName : firstWord;
}
