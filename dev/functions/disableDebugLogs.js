// firebase-functions logs every call with console.debug, whatever the CLI's verbosity. It stores a
// reference to that method when it loads, so this module must be imported first.
console.debug = () => {};
