export const HELP = `Reads MPP, MPX, XER, Project XML and P6 XML schedules, and makes a three-week look-ahead.

Usage:
  schedule-viewer lookahead FILE [OPTIONS]               Print the look-ahead as text
  schedule-viewer changes FILE --since FILE [--json]     Print what an update changed
  schedule-viewer export KIND FILE --out PATH [OPTIONS]  Write an export
  schedule-viewer dump FILE... [--encoding NAME]         Print one line of JSON per file

Kinds:
  la-pdf gantt-pdf list-pdf   Pages as HTML, or as a PDF where PATH ends in .pdf (needs Chrome or Chromium)
  la-card la-image            A crew card, or the look-ahead's first page, as SVG
  la-xlsx                     The look-ahead as a spreadsheet with 21 day columns
  la-text la-ics              The look-ahead as text, or as calendar events
  xlsx csv                    The activity list as a table
  mspdi xer mpx               The whole project as Project XML, XER or MPX

Options:
  --project N                 Which of a file's projects, from 1
  --start today|data-date     Default: the data date if it is over 14 days old, else today
  --today YYYY-MM-DD          Use this date as today
  --shift WEEKS               Move the three weeks forward, or back if negative
  --language TAG              Such as de or en-US. The country picks A4 or Letter
  --encoding NAME             The code page of an XER or MPX, such as windows-1251
  --entry N                   Which of a zip's schedules, by number or name
  --trade NAME                A trade found by activity names, such as electrical. May repeat
  --word TEXT                 A word of your own that marks the trade's work. May repeat
  --resource NAME             A resource or resource group. May repeat
  --code TYPE=VALUE           An activity code or text field. May repeat
  --wbs NAME                  A WBS branch, by name or code. May repeat
  --late                      Only late work, with all that is overdue
  --critical                  Only critical work
  --milestones                Only milestones
  --query TEXT                Only work with these words in its name, ID or place
  --overdue                   List overdue work too
  --since FILE                Compare with this earlier update, and list what moved out
  --changed                   Only work that changed since then
  --json                      lookahead, changes: print JSON
  --card N                    la-card: which of the cards, from 1
  --by KIND                   la-pdf: a section per trade, resource, group or code:TYPE
  --write-in                  la-pdf: add blank columns to write in
  --job NAME                  la-ics: keeps the events' UIDs from update to update. --since needs it
  -h, --help                  Show this help
  -v, --version               Show the version
`;
