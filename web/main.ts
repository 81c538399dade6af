// For a stack trace, which an attached debugger takes freely, V8 parses every function on the stack
// again. At the top level that is the whole app. Required from here, each module is its own function.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run at the top level
queueMicrotask(() => void require('./start'));
