/** Splits `blocks`, which are in start order, into runs that are connected by overlaps. */
function groupOverlaps(blocks) {
  const groups = [];
  let groupEndMinute = -Infinity;
  for (const block of blocks) {
    if (block.range.startMinute < groupEndMinute) groups.at(-1).push(block);
    else groups.push([block]);
    groupEndMinute = Math.max(groupEndMinute, block.range.endMinute);
  }
  return groups;
}

function assignGroupLanes(group) {
  const laneEndMinutes = [];
  const blocks = group.map((block) => {
    const freeIndex = laneEndMinutes.findIndex((minute) => minute <= block.range.startMinute);
    const laneIndex = freeIndex === -1 ? laneEndMinutes.length : freeIndex;
    laneEndMinutes[laneIndex] = block.range.endMinute;
    return { ...block, laneIndex };
  });
  return blocks.map((block) => ({ ...block, laneCount: laneEndMinutes.length }));
}

/**
 * Returns one day's `blocks` in start order. Each has a `range`, and gains a `laneIndex` among
 * `laneCount` lanes of equal width, so that blocks that overlap are side by side.
 */
export function assignLanes(blocks) {
  const sortedBlocks = [...blocks].sort(
    (first, second) => first.range.startMinute - second.range.startMinute,
  );
  return groupOverlaps(sortedBlocks).flatMap(assignGroupLanes);
}
