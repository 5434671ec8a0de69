// Hindi, which is read only from a PDF's own text.
export default {dateLabel: `दिनांक`, rangeLink: `से`};
