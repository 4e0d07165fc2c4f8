import { placesIn, shareOf, type Candidate, type Evidence } from './candidates';
import { countProducts, isNumber, roughSums } from './numbers';

const MOST_CHOICES = 16;

/** Columns of figures that no title explains: alone, and added to their neighbour. */
export function unexplainedFigures(
  evidence: Evidence,
  shouldAddPairs: boolean,
): Candidate[] {
  const singles = placesIn(evidence).filter(
    place =>
      !evidence.header.matches[place]?.size &&
      shareOf(evidence.sample, [place], isNumber) > 0.5,
  );
  const pairs = singles.filter(
    place => shouldAddPairs && singles.includes(place + 1),
  );
  return [
    ...singles.map(place => ({ places: [place], score: 0 })),
    ...pairs.map(place => ({ places: [place, place + 1], score: 0 })),
  ];
}

/** Of three lists of candidates, the best titled three where the first times the second is the third. */
export function findProduct(
  choices: Candidate[][],
  { sample }: Evidence,
): Candidate[] | undefined {
  const trials = (['.', ','] as const).flatMap(mark => {
    const [lefts = [], rights = [], results = []] = choices.map(candidates =>
      candidates
        .slice(0, MOST_CHOICES)
        .map(each => ({ ...each, sums: roughSums(sample, each.places, mark) })),
    );
    return lefts
      .flatMap(left =>
        rights.flatMap(right =>
          results.map(result => [left, right, result] as const),
        ),
      )
      .filter(trio => {
        const places = trio.flatMap(each => each.places);
        return new Set(places).size === places.length;
      })
      .map(trio => ({
        trio: [...trio],
        score: trio.reduce((sum, each) => sum + each.score, 0),
        agreeing: countProducts(trio.map(each => each.sums)),
        priced: trio[0].sums.filter((left, row) => left && trio[1].sums[row])
          .length,
      }))
      .filter(({ agreeing, priced }) => agreeing > priced / 2);
  });
  const most = Math.max(...trials.map(({ agreeing }) => agreeing));
  return trials
    .filter(({ agreeing }) => agreeing >= most * 0.8)
    .sort((a, b) => b.score - a.score)[0]?.trio;
}
