// Preloaded into a server under test. The server has no way of its own to change the time.
const realNow = Date.now;
let shiftMs = 0;
Date.now = () => realNow() + shiftMs;

process.on('message', (advanceMs) => {
  shiftMs += advanceMs;
  process.send(shiftMs);
});
// A test run that is killed leaves no server behind.
process.on('disconnect', () => process.exit());
process.channel?.unref();
