const AFTER_EVERY_LETTER = '\u{10FFFF}';

/** The map's words, walked like a trie through their sorted table. */
export function vocabulary(db) {
  const firstFrom = db.prepare('SELECT word FROM words WHERE word >= ? ORDER BY word LIMIT 1').pluck();
  const has = (word) => firstFrom.get(word) === word;
  const begins = (prefix) => firstFrom.get(prefix)?.startsWith(prefix) ?? false;

  function* lettersAfter(head) {
    let word = firstFrom.get(`${head}0`);
    while (word?.startsWith(head)) {
      const [letter] = word.slice(head.length);
      yield letter;
      word = firstFrom.get(head + letter + AFTER_EVERY_LETTER);
    }
  }

  /** The words, or beginnings of words, that are one wrong, missing, extra or swapped letter away. */
  function oneTypoFrom(word, { isPrefix }) {
    const letters = [...word];
    const guesses = new Set();
    for (let index = 0; index <= letters.length; index++) {
      const head = letters.slice(0, index).join('');
      if (!begins(head)) break;
      const [typed = '', following = '', ...rest] = letters.slice(index);
      const tail = rest.join('');
      guesses.add(head + following + tail).add(head + following + typed + tail);
      for (const letter of lettersAfter(head)) {
        guesses.add(head + letter + following + tail).add(head + letter + typed + following + tail);
      }
    }
    const isNew = (guess) => guess && (isPrefix ? !guess.startsWith(word) : guess !== word);
    return [...guesses].filter(isNew).filter(isPrefix ? begins : has);
  }

  return { has, begins, oneTypoFrom };
}
