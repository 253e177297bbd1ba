// npm runs `prepare` after every install in a checkout, where a build would only cost a minute.
// It is needed when npm installs from a git URL, which npm's fetcher marks with this variable.
if (process.env._PACOTE_NO_PREPARE_) await import('./build.mjs');
