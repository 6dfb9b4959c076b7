export function printMail({ recipients, subject, text }) {
    console.log(`\nMail to ${recipients.join(', ')}\nSubject: ${subject}\n\n${text}`);
}
