export function createFakeSystemSettings() {
    let openCount = 0;
    return {
        async open() {
            openCount += 1;
        },
        getOpenCount: () => openCount,
    };
}
