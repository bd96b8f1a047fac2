import { lastAtOrBelow } from '@convoy/core/route/sorted';
import { isUnspaced } from './words.js';

const AFTER_EVERY_LETTER = '\uffff';

/** The map's words, walked like a trie through one sorted list. */
export function vocabulary(db) {
  const words = ['', ...db.prepare('SELECT word FROM words').pluck().all().sort()];
  const unspaced = `${words.filter(isUnspaced).join(' ')} `;
  const wordAt = (index) => words[index];
  const firstFrom = (text) => words[indexFrom(text)];
  const has = (word) => firstFrom(word) === word;
  const begins = (prefix) => firstFrom(prefix)?.startsWith(prefix) ?? false;

  function indexFrom(text) {
    const index = lastAtOrBelow(words.length, wordAt, text);
    return words[index] === text ? index : index + 1;
  }

  /** The words that begin with `prefix`, or null when there are more than `max`. */
  function completions(prefix, max) {
    const [first, end] = [indexFrom(prefix), indexFrom(prefix + AFTER_EVERY_LETTER)];
    return end - first > max ? null : words.slice(first, end);
  }

  /** The words of unspaced scripts that hold `part`, shortest first. */
  function containing(part) {
    const found = [];
    let at = isUnspaced(part) ? unspaced.indexOf(part) : -1;
    while (at >= 0) {
      const end = unspaced.indexOf(' ', at);
      found.push(unspaced.slice(unspaced.lastIndexOf(' ', at) + 1, end));
      at = unspaced.indexOf(part, end);
    }
    return found.sort((a, b) => a.length - b.length);
  }

  function* lettersAfter(head) {
    let word = firstFrom(`${head}0`);
    while (word?.startsWith(head)) {
      const [letter] = word.slice(head.length);
      yield letter;
      word = firstFrom(head + letter + AFTER_EVERY_LETTER);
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

  return { has, begins, completions, containing, oneTypoFrom };
}
