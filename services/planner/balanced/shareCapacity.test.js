import { shareCapacity } from './shareCapacity';

const buildClaim = (capacity, getMinutes = (level) => level) => ({ capacity, getMinutes });

function listLevels(claims) {
  const levelByClaim = shareCapacity(claims);
  return claims.map((claim) => Math.round(levelByClaim.get(claim)));
}

it('gives claims the same level when their capacities allow it', () => {
  expect(listLevels([buildClaim(80), buildClaim(100)])).toEqual([50, 50]);
});

it('gives a later claim the capacity that an earlier one cannot use', () => {
  expect(listLevels([buildClaim(20), buildClaim(100)])).toEqual([20, 80]);
});

it('gives no lower level to a later claim whose minutes fall as the level rises', () => {
  const fallingClaim = buildClaim(10_000, (level) => Math.max(9000 - level, level / 2));

  const [earlierLevel, laterLevel] = listLevels([buildClaim(5000), fallingClaim]);

  expect(laterLevel).toBeGreaterThan(earlierLevel);
});
