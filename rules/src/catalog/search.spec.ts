import { createSearch } from '.';

const search = createSearch(
  [
    ['Colosseum', 'Colosseo'],
    ["Musée d'Orsay"],
    ['Louvre', 'Musée du Louvre'],
    ["St Peter's Basilica"],
    ['Senso-ji', '浅草寺'],
    ['Topkapı Palace'],
    ['Pantheon'],
  ],
  names => names,
);

it.each([
  ['colosseo', 'Colosseum'],
  ['COLOSEUM', 'Colosseum'],
  ['coliseum', 'Colosseum'],
  ['musee dorsay', "Musée d'Orsay"],
  ['musee d orsay', "Musée d'Orsay"],
  ['orsay', "Musée d'Orsay"],
  ['luovre', 'Louvre'],
  ['the pantheon', 'Pantheon'],
  ['saint peter', "St Peter's Basilica"],
  ['st. peter’s', "St Peter's Basilica"],
  ['sensoji', 'Senso-ji'],
  ['浅草', 'Senso-ji'],
  ['topkapi', 'Topkapı Palace'],
])('finds "%s"', (query, name) => {
  expect(search(query).map(([first]) => first)).toEqual([name]);
});

it('finds everything for no words, and nothing for nonsense', () => {
  expect(search('  ')).toHaveLength(7);
  expect(search('zzzz')).toEqual([]);
});
