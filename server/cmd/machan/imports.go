package main

import (
	"context"
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"machan/server/internal/api"
	"machan/server/internal/app"
	"machan/server/internal/divisions"
	"machan/server/internal/firms"
)

// maxImportBytes also bounds boundary files, which may be larger here than through the API.
const maxImportBytes = firms.MaxFileBytes

func newImportCommand(description string, importFile func(context.Context, *app.App, []byte) error) *cobra.Command {
	return &cobra.Command{
		Use: "import FILE", Short: description, Args: cobra.ExactArgs(1),
		RunE: withApp(func(ctx context.Context, application *app.App, arguments []string) error {
			if info, err := os.Stat(arguments[0]); err == nil && info.Size() > maxImportBytes {
				return fmt.Errorf("size %d of %s exceeds limit %d bytes", info.Size(), arguments[0], maxImportBytes)
			}
			content, err := os.ReadFile(arguments[0])
			if err != nil {
				return err
			}
			return importFile(ctx, application, content)
		}),
	}
}

func addPreviewFlag(command *cobra.Command, isPreview *bool) {
	command.Flags().BoolVar(isPreview, "preview", false, "show the result and store nothing")
	command.PostRun = func(*cobra.Command, []string) {
		if *isPreview {
			fmt.Println("This was a preview. Nothing was stored.")
		}
	}
}

func newBoundaryImportCommand() *cobra.Command {
	var isPreview bool
	command := newImportCommand("Set the state boundary from GeoJSON or KML", func(ctx context.Context, application *app.App, content []byte) error {
		result, err := application.Divisions.ImportBoundary(ctx, divisions.ImportRequest{Content: content, IsPreview: isPreview})
		if err != nil {
			return err
		}
		fmt.Printf("State boundary: %s. Hotspots removed outside it: %d.\n", describeShape(result.AreaKm2, result.IsRepaired), result.RemovedHotspotCount)
		return nil
	})
	addPreviewFlag(command, &isPreview)
	return command
}

func newDivisionImportCommand() *cobra.Command {
	var nameProperty string
	var isPreview bool
	command := newImportCommand("Create or update divisions by name from GeoJSON or KML", func(ctx context.Context, application *app.App, content []byte) error {
		result, err := application.Divisions.ImportDivisions(ctx, divisions.ImportRequest{Content: content, IsPreview: isPreview}, nameProperty)
		if err != nil {
			return err
		}
		newCount := 0
		for _, division := range result.Divisions {
			fmt.Printf("%s: %s\n", division.Name, describeShape(division.AreaKm2, division.IsRepaired))
			if division.IsNew {
				newCount++
			}
		}
		fmt.Printf("Divisions: %d created, %d updated, %d not in the file and kept. Features without a polygon: %d.\n",
			newCount, len(result.Divisions)-newCount, len(result.KeptDivisionNames), result.SkippedFeatureCount)
		return nil
	})
	command.Flags().StringVar(&nameProperty, "name-property", "name", "feature property that holds the division name")
	addPreviewFlag(command, &isPreview)
	return command
}

func describeShape(areaKm2 float64, isRepaired bool) string {
	if isRepaired {
		return fmt.Sprintf("%.0f km², repaired", areaKm2)
	}
	return fmt.Sprintf("%.0f km²", areaKm2)
}

func newHotspotImportCommand() *cobra.Command {
	var sensor api.Sensor
	command := newImportCommand("Load a FIRMS CSV without alerting anyone", func(ctx context.Context, application *app.App, content []byte) error {
		if !sensor.Valid() {
			return fmt.Errorf("--sensor %q is not A or B", sensor)
		}
		file, err := firms.Parse(content)
		if err != nil {
			return err
		}
		counts, err := application.Hotspots.Import(ctx, sensor, file.Detections)
		if err != nil {
			return err
		}
		fmt.Printf("Rows: %d read, %d inside the state, %d added.\n", len(file.Detections), counts.InStateCount, counts.AddedCount)
		if file.Warning != nil {
			fmt.Fprintln(os.Stderr, *file.Warning)
		}
		return nil
	})
	addRequiredFlag(command, (*string)(&sensor), "sensor", "A or B")
	return command
}
