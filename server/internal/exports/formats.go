package exports

import (
	"bufio"
	"encoding/csv"
	"encoding/json"
	"encoding/xml"
	"strings"

	"machan/server/internal/spreadsheet"
)

type csvEncoder struct {
	writer *csv.Writer
	row    []string
}

func startCSV(output *bufio.Writer) (encoder, error) {
	row := make([]string, len(columns))
	for index, current := range columns {
		row[index] = current.name
	}
	writer, err := spreadsheet.NewWriter(output, row)
	return &csvEncoder{writer: writer, row: row}, err
}

func (e *csvEncoder) writeRecord(current record) error {
	for index, value := range current {
		if e.row[index] = value.String; !columns[index].isLiteral {
			e.row[index] = spreadsheet.EscapeText(value.String)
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

func (e *geoJSONEncoder) writeRecord(current record) error {
	properties := map[string]any{}
	for index, value := range current {
		if value.Valid && columns[index].isLiteral {
			properties[columns[index].name] = json.RawMessage(value.String)
		} else if value.Valid {
			properties[columns[index].name] = value.String
		}
	}
	if _, err := e.output.WriteString(e.separator); err != nil {
		return err
	}
	e.separator = ","
	return json.NewEncoder(e.output).Encode(map[string]any{
		"type":       "Feature",
		"geometry":   map[string]any{"type": "Point", "coordinates": []any{properties["longitude"], properties["latitude"]}},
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
	When        string    `xml:"TimeStamp>when"`
	Data        []kmlData `xml:"ExtendedData>Data"`
	Coordinates string    `xml:"Point>coordinates"`
}

type kmlEncoder struct{ output *bufio.Writer }

func startKML(output *bufio.Writer) (encoder, error) {
	_, err := output.WriteString(xml.Header + `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Machan reports</name>` + "\n")
	return &kmlEncoder{output: output}, err
}

func (e *kmlEncoder) writeRecord(current record) error {
	captureDate, _, _ := strings.Cut(current.getText("captured_at"), " ")
	placemark := kmlPlacemark{
		Name:        current.getText("type") + " " + captureDate,
		When:        captureDate,
		Coordinates: current.getText("longitude") + "," + current.getText("latitude"),
	}
	for index, value := range current {
		if value.Valid {
			// Google Earth renders a value as HTML, so markup is escaped once more than XML requires.
			placemark.Data = append(placemark.Data, kmlData{Name: columns[index].name, Value: strings.ReplaceAll(value.String, "<", "&lt;")})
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
