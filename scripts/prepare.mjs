// npm runs `prepare` after every install in a checkout, where a build would only cost a minute.
// It is needed when npm installs from a git URL, which npm's fetcher marks with this variable.
const { env } = process;
if (env._PACOTE_NO_PREPARE_) {
  // Without that flag npm links the command to a clone that it then deletes.
  if (env.npm_config_global === 'true' && env.npm_config_install_links !== 'true') {
    console.error('A global install from git needs a flag: npm install -g --install-links <url>');
    process.exit(1);
  }
  // The build's own npm commands are about this clone.
  for (const setting of ['global', 'location', 'install_links']) delete env[`npm_config_${setting}`];
  await import('./build.mjs');
}
