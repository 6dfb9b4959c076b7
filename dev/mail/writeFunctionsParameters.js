import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const PARAMETERS_FILE_NAME = '.env.demo-trotwell';

/** Copies the emulator's Functions parameters to `configDirectory` (`functions.configDir`), with another SMTP port. */
export function writeFunctionsParameters(configDirectory, smtpPort) {
    const parameters = readFileSync(join('functions', PARAMETERS_FILE_NAME), 'utf8');
    mkdirSync(configDirectory, { recursive: true });
    writeFileSync(
        join(configDirectory, PARAMETERS_FILE_NAME),
        parameters.replace(/^SMTP_PORT=.*$/m, `SMTP_PORT=${smtpPort}`),
    );
}
