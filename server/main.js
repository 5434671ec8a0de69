import {pick} from 'es-toolkit';
import pino from 'pino';
import {createServices} from './services.js';
import {SettingsError, readSettings} from './settings.js';
import {startServer} from './start.js';

/** Leaves out a failed query's parameters and rows, which are customers' data. */
function describeError(error) {
  if (error instanceof AggregateError) {
    return {message: error.message, errors: error.errors.map(describeError)};
  }
  const described = pino.stdSerializers.err(error.params ? error.cause : error);
  return pick(described, ['type', 'code', 'message', 'stack']);
}

const log = pino({serializers: {err: describeError}});

// graphile-worker does not wait for the query that closes a job. Were that to
// end the process, every restart of the database could take the API with it.
process.on('unhandledRejection', error =>
  log.error({err: error}, 'background work failed'),
);

try {
  const settings = readSettings(process.env);
  const server = await startServer(createServices(settings, log), {
    host: settings.HOST,
    port: settings.PORT,
  });
  process.once('SIGTERM', server.stop).once('SIGINT', server.stop);
  log.info({port: server.port}, 'Foredue is listening');
} catch (error) {
  if (error instanceof SettingsError) {
    console.error(`Foredue cannot start: ${error.message}.`);
  } else {
    log.fatal({err: error}, 'Foredue cannot start');
  }
  process.exit(1);
}
