import pino from 'pino';
import {createServices} from './services.js';
import {SettingsError, readSettings} from './settings.js';
import {startServer} from './start.js';

// A failed query's own message holds its parameters, which are customers' data.
const log = pino({
  serializers: {
    err: error => pino.stdSerializers.err(error.params ? error.cause : error),
  },
});

try {
  const settings = readSettings(process.env);
  const server = await startServer(createServices(settings, log), {
    host: settings.HOST,
    port: settings.PORT,
  });
  log.info({port: server.port}, 'Foredue is listening');
  process.once('SIGTERM', server.stop).once('SIGINT', server.stop);
} catch (error) {
  if (error instanceof SettingsError) {
    console.error(`Foredue cannot start: ${error.message}.`);
  } else {
    log.fatal({err: error}, 'Foredue cannot start');
  }
  process.exit(1);
}
