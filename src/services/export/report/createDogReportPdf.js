import escapeHtml from 'escape-html';

import { describeDog, FITNESS_LABELS } from '../../../domain/dog/describeDog.js';
import { summarizeReport } from '../../../domain/dog/summarizeReport.js';
import { toJpegUri } from '../../dogs/dogPhoto.js';
import { createFileName } from '../fileName.js';
import { createNoticeSection, createTextSection, createTitleSection } from '../pdf/pdfSections.js';
import { renderPdfDocument } from '../pdf/renderPdfDocument.js';
import { createSessionTableSection } from './sessionTableSection.js';
import { createBestsSection, createGaitSection, createTotalsSection } from './summarySections.js';
import { createWeeklyChartSection } from './weeklyChartSection.js';
import { createWeightChartSection } from './weightChartSection.js';

function renderPortrait(dog, photoJpeg) {
    if (photoJpeg) return `<img class="portrait" alt="" src="${escapeHtml(toJpegUri(photoJpeg))}">`;
    const [initial] = dog.name;
    return `<div class="portrait">${escapeHtml(initial.toUpperCase())}</div>`;
}

function describeProfile(dog, todayDate, { height, formatDate }) {
    return [
        describeDog(dog, todayDate),
        dog.birthDate && `Born ${formatDate(dog.birthDate)}`,
        dog.shoulderHeightM && `${height.formatWithUnit(dog.shoulderHeightM)} at the shoulder`,
        dog.fitness && `Fitness: ${FITNESS_LABELS[dog.fitness].toLowerCase()}`,
    ]
        .filter(Boolean)
        .join(' · ');
}

function describeMethod(dog, { speed }) {
    const zones = `trot from ${speed.formatWithUnit(dog.walkMaxMs)}, run from ${speed.formatWithUnit(dog.trotMaxMs)}`;
    return (
        'Distance and speed are measured by a sensor on the treadmill’s roller. Gait and energy are estimates: ' +
        `gait from speed, using the zones set at the time (now ${zones}), and energy as 1 kcal per kg per km.`
    );
}

function createTrainingSections(report, formatter) {
    if (report.sessions.length === 0) {
        return [createNoticeSection({ heading: 'Training', text: 'No sessions were recorded in this period.' })];
    }
    return [
        createTotalsSection(report, formatter),
        createGaitSection(report),
        createWeeklyChartSection(report.weeks, formatter),
        createBestsSection(report, formatter),
    ];
}

/** Returns `{ fileName, html }` of the dog's training report. The other parameters are those of summarizeReport. */
export function createDogReportPdf({ dog, photoJpeg, sessions, weightEntries, period, todayDate, formatter }) {
    const report = summarizeReport({ dog, sessions, weightEntries, period });
    const periodText = `${formatter.formatDate(report.period.fromDate)} – ${formatter.formatDate(report.period.toDate)}`;
    const details = [
        describeProfile(dog, todayDate, formatter),
        `Treadmill training, ${periodText} · Report made ${formatter.formatDate(todayDate)}`,
    ];

    const sections = [
        createTitleSection({
            title: dog.name,
            details: details.filter(Boolean),
            portraitHtml: renderPortrait(dog, photoJpeg),
        }),
        ...createTrainingSections(report, formatter),
        createWeightChartSection(report, formatter),
        sessions.length > 0 && createTextSection({ text: describeMethod(dog, formatter), isSecondary: true }),
        dog.healthNotes && createTextSection({ heading: 'Health notes', text: dog.healthNotes }),
        dog.goalsText && createTextSection({ heading: 'Training goals', text: dog.goalsText }),
        createSessionTableSection(report.sessions, formatter),
    ];

    return {
        fileName: createFileName({ title: dog.name, kind: 'report', date: todayDate, extension: 'pdf' }),
        html: renderPdfDocument({ title: `Training report: ${dog.name}`, sections: sections.filter(Boolean) }),
    };
}
