package alerts

import "machan/server/internal/api"

// catalogue is the push text of one language. Hindi and Odia are model-translated.
type catalogue struct {
	titles           map[api.AlertKind]string
	statuses         map[api.ReportStatus]string
	reportedBy       string
	statusChanged    string
	commentAdded     string
	oneHotspot       string
	manyHotspots     string
	persistentSuffix string
}

var catalogues = map[api.Locale]catalogue{
	api.LocaleEn: {
		titles: map[api.AlertKind]string{
			api.AlertKindFireReport:        "New fire report",
			api.AlertKindHumanInjuryReport: "Person injured by wildlife",
			api.AlertKindCarcassReport:     "Animal carcass reported",
			api.AlertKindStatusChanged:     "Your report was updated",
			api.AlertKindCommentAdded:      "New comment",
			api.AlertKindSatelliteHotspots: "Satellite fire alert",
		},
		statuses: map[api.ReportStatus]string{
			api.ReportStatusAcknowledged: "Acknowledged",
			api.ReportStatusActionTaken:  "Action taken",
			api.ReportStatusClosed:       "Closed",
			api.ReportStatusRejected:     "Rejected",
		},
		reportedBy:       "Reported by {actor}",
		statusChanged:    "{actor} changed the status to: {status}",
		commentAdded:     "{actor} commented on a report",
		oneHotspot:       "{count} new satellite hotspot in {division}",
		manyHotspots:     "{count} new satellite hotspots in {division}",
		persistentSuffix: ", {persistentCount} probably industrial",
	},
	api.LocaleHi: {
		titles: map[api.AlertKind]string{
			api.AlertKindFireReport:        "आग की नई रिपोर्ट",
			api.AlertKindHumanInjuryReport: "वन्यजीव से व्यक्ति घायल",
			api.AlertKindCarcassReport:     "वन्यजीव का शव मिला",
			api.AlertKindStatusChanged:     "आपकी रिपोर्ट की स्थिति बदली",
			api.AlertKindCommentAdded:      "नई टिप्पणी",
			api.AlertKindSatelliteHotspots: "उपग्रह से आग की चेतावनी",
		},
		statuses: map[api.ReportStatus]string{
			api.ReportStatusAcknowledged: "संज्ञान लिया",
			api.ReportStatusActionTaken:  "कार्रवाई हुई",
			api.ReportStatusClosed:       "बंद",
			api.ReportStatusRejected:     "अस्वीकृत",
		},
		reportedBy:       "{actor} ने रिपोर्ट की",
		statusChanged:    "{actor} ने स्थिति बदली: {status}",
		commentAdded:     "{actor} ने एक रिपोर्ट पर टिप्पणी की",
		oneHotspot:       "{division} में {count} नया उपग्रह हॉटस्पॉट",
		manyHotspots:     "{division} में {count} नए उपग्रह हॉटस्पॉट",
		persistentSuffix: ", {persistentCount} संभवतः औद्योगिक",
	},
	api.LocaleOr: {
		titles: map[api.AlertKind]string{
			api.AlertKindFireReport:        "ନୂଆ ନିଆଁ ରିପୋର୍ଟ",
			api.AlertKindHumanInjuryReport: "ବନ୍ୟପ୍ରାଣୀ ଦ୍ୱାରା ବ୍ୟକ୍ତି ଆହତ",
			api.AlertKindCarcassReport:     "ବନ୍ୟପ୍ରାଣୀର ମୃତଦେହ ମିଳିଛି",
			api.AlertKindStatusChanged:     "ଆପଣଙ୍କ ରିପୋର୍ଟର ସ୍ଥିତି ବଦଳିଛି",
			api.AlertKindCommentAdded:      "ନୂଆ ମନ୍ତବ୍ୟ",
			api.AlertKindSatelliteHotspots: "ଉପଗ୍ରହ ନିଆଁ ସତର୍କତା",
		},
		statuses: map[api.ReportStatus]string{
			api.ReportStatusAcknowledged: "ସ୍ୱୀକୃତ",
			api.ReportStatusActionTaken:  "ପଦକ୍ଷେପ ନିଆଗଲା",
			api.ReportStatusClosed:       "ସମାପ୍ତ",
			api.ReportStatusRejected:     "ଖାରଜ",
		},
		reportedBy:       "{actor} ରିପୋର୍ଟ କରିଛନ୍ତି",
		statusChanged:    "{actor} ସ୍ଥିତି ବଦଳାଇଛନ୍ତି: {status}",
		commentAdded:     "{actor} ଏକ ରିପୋର୍ଟରେ ମନ୍ତବ୍ୟ ଦେଇଛନ୍ତି",
		oneHotspot:       "{division}ରେ {count}ଟି ନୂଆ ଉପଗ୍ରହ ହଟସ୍ପଟ",
		manyHotspots:     "{division}ରେ {count}ଟି ନୂଆ ଉପଗ୍ରହ ହଟସ୍ପଟ",
		persistentSuffix: ", {persistentCount}ଟି ସମ୍ଭବତଃ ଶିଳ୍ପଜନିତ",
	},
}
