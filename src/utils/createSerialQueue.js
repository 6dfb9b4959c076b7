/** Returns `enqueue(task)`, which runs async tasks one at a time, in order. A rejection does not stop the queue. */
export function createSerialQueue() {
    let tail = Promise.resolve();

    return function enqueue(task) {
        const result = tail.then(task);
        tail = result.catch(() => {});
        return result;
    };
}
