export function createFakeSystemSettings() {
    const openedPages = [];
    return {
        async open(page = 'app') {
            openedPages.push(page);
        },
        openedPages,
        getOpenCount: () => openedPages.length,
    };
}
