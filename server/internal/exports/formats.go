package exports

import (
	"bufio"
	"encoding/csv"
	"encoding/json"
	"encoding/xml"
	"strings"
	"time"

	"machan/server/internal/spreadsheet"
)

type csvEncoder struct {
	writer *csv.Writer
	row    []string
}

func startCSV(output *bufio.Writer) (encoder, error) {
	columns := listColumns()
	writer, err := spreadsheet.NewWriter(output, columns)
	return &csvEncoder{writer: writer, row: make([]string, len(columns))}, err
}

func (e *csvEncoder) writeRecord(current *record) error {
	for index, value := range current.cells {
		if e.row[index] = value.text; !value.isLiteral {
			e.row[index] = spreadsheet.EscapeText(value.text)
		}
	}
	return e.writer.Write(e.row)
}

func (e *csvEncoder) finish() error {
	e.writer.Flush()
	return e.writer.Error()
}

type geoJSONEncoder struct {
	output    *bufio.Writer
	separator string
}

func startGeoJSON(output *bufio.Writer) (encoder, error) {
	_, err := output.WriteString(`{"type":"FeatureCollection","features":[` + "\n")
	return &geoJSONEncoder{output: output}, err
}

func (e *geoJSONEncoder) writeRecord(current *record) error {
	properties := map[string]any{}
	for _, value := range current.cells {
		if value.text != "" && value.isLiteral {
			properties[value.column] = json.RawMessage(value.text)
		} else if value.text != "" {
			properties[value.column] = value.text
		}
	}
	if _, err := e.output.WriteString(e.separator); err != nil {
		return err
	}
	e.separator = ","
	return json.NewEncoder(e.output).Encode(map[string]any{
		"type":       "Feature",
		"geometry":   map[string]any{"type": "Point", "coordinates": []float64{current.report.Lng, current.report.Lat}},
		"properties": properties,
	})
}

func (e *geoJSONEncoder) finish() error {
	_, err := e.output.WriteString("]}\n")
	return err
}

type kmlData struct {
	Name  string `xml:"name,attr"`
	Value string `xml:"value"`
}

type kmlPlacemark struct {
	XMLName     xml.Name  `xml:"Placemark"`
	Name        string    `xml:"name"`
	When        time.Time `xml:"TimeStamp>when"`
	Data        []kmlData `xml:"ExtendedData>Data"`
	Coordinates string    `xml:"Point>coordinates"`
}

type kmlEncoder struct{ output *bufio.Writer }

func startKML(output *bufio.Writer) (encoder, error) {
	_, err := output.WriteString(xml.Header + `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Machan reports</name>` + "\n")
	return &kmlEncoder{output: output}, err
}

func (e *kmlEncoder) writeRecord(current *record) error {
	report := current.report
	placemark := kmlPlacemark{
		Name:        string(report.Type) + " " + report.CapturedAt.In(current.timeZone).Format(time.DateOnly),
		When:        report.CapturedAt,
		Coordinates: formatNumber(report.Lng) + "," + formatNumber(report.Lat),
	}
	for _, value := range current.cells {
		if value.text != "" {
			// Google Earth renders a value as HTML, so markup is escaped once more than XML requires.
			placemark.Data = append(placemark.Data, kmlData{Name: value.column, Value: strings.ReplaceAll(value.text, "<", "&lt;")})
		}
	}
	encoded, err := xml.Marshal(placemark)
	if err != nil {
		return err
	}
	_, err = e.output.Write(append(encoded, '\n'))
	return err
}

func (e *kmlEncoder) finish() error {
	_, err := e.output.WriteString("</Document></kml>\n")
	return err
}
