// React keeps this `performance` object, which fake timers later replace. With a constant time its
// scheduling does not depend on the computer's speed, and its development build stops capturing a
// stack trace for each element after the first 10,000.
performance.now = () => 0;
