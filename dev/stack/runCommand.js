/**
 * Runs `main(addCleanup)` as a command-line program whose exit code is main's result. Cleanups run in reverse
 * order on completion, on an error and on Ctrl-C, so no server outlives the command.
 */
export async function runCommand(main) {
    const cleanups = [];
    const interruption = new Promise((resolve) => {
        for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
            process.on(signal, () => resolve(130));
        }
    });

    let exitCode;
    try {
        exitCode = await Promise.race([main((cleanup) => cleanups.push(cleanup)), interruption]);
    } catch (error) {
        console.error(error.message);
        exitCode = 1;
    }

    while (cleanups.length > 0) {
        try {
            await cleanups.pop()();
        } catch (error) {
            console.error(`Cleanup failed: ${error.message}`);
        }
    }
    process.exit(exitCode);
}
