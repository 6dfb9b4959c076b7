export function createFakeClipboard() {
    let content = '';
    return {
        async copy(text) {
            content = text;
        },
        read: async () => content,
    };
}
