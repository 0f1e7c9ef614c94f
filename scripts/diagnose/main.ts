// Reads JSON lines of {"question", "answer"} on standard input and prints a JSON line for each.
import {createInterface} from 'node:readline';
import {diagnoseLine} from './diagnoseLine';

createInterface({input: process.stdin, crlfDelay: Infinity}).on(
  'line',
  line => {
    if (line.trim() !== '') {
      console.log(JSON.stringify(diagnoseLine(line)));
    }
  },
);
