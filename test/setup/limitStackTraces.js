// React's development build captures a stack trace for each element. Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
