export const HELP = `Reads MPP, MPX, XER, Project XML and P6 XML schedules, and makes a three-week look-ahead.

Usage:
  schedule-viewer lookahead FILE [OPTIONS]               Print the look-ahead as text
  schedule-viewer export KIND FILE --out PATH [OPTIONS]  Write an export
  schedule-viewer dump FILE... [--encoding NAME]         Print one line of JSON per file

Kinds:
  la-pdf gantt-pdf list-pdf   Pages as HTML, to print to PDF from a browser
  la-image                    The look-ahead's first page as SVG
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
  --resource NAME             A resource or resource group. May repeat
  --code TYPE=VALUE           An activity code or text field. May repeat
  --wbs NAME                  A WBS branch, by name or code. May repeat
  --late                      Only late work, with all that is overdue
  --critical                  Only critical work
  --milestones                Only milestones
  --query TEXT                Only names or IDs that hold this text
  -h, --help                  Show this help
  -v, --version               Show the version
`;
